import { Children, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

/** Kannada letters, with the joiners and spaces that follow them. */
const KANNADA_RUN = /([\u0c80-\u0cff](?:[\u0c80-\u0cff ]|\u200c|\u200d)*)/;

export function containsKannada(children: ReactNode): boolean {
  return Children.toArray(children).some(
    child => typeof child === 'string' && KANNADA_RUN.test(child),
  );
}

/**
 * Sets the Kannada runs of children in the bold system font, because Poppins has no Kannada.
 * The weight cannot go on the whole text: Android would look for Poppins-Bold_bold.ttf, and then drop Poppins.
 */
export function emboldenKannada(children: ReactNode): ReactNode {
  return Children.map(children, child =>
    typeof child === 'string'
      ? child.split(KANNADA_RUN).map((part, index) =>
          containsKannada(part) ? (
            <Text key={index} style={styles.bold}>
              {part}
            </Text>
          ) : (
            part
          ),
        )
      : child,
  );
}

const styles = StyleSheet.create({
  // With a fontFamily set, Android renders every weight below 700 as regular.
  bold: { fontFamily: 'System', fontWeight: '700' },
});
