import { StatusBar, View } from 'react-native';

import { Rings } from '../../components/Rings';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme';
import { Wordmark } from './Wordmark';

const JOB_WORDS = [
  { word: 'नौकरी', left: '12%', top: '16%' },
  { word: 'ಕೆಲಸ', left: '66%', top: '22%' },
  { word: 'નોકરી', left: '8%', top: '66%' },
  { word: 'কাজ', left: '72%', top: '70%' },
  { word: 'ఉద్యోగం', left: '38%', top: '84%' },
] as const;

export function SplashScreen() {
  const styles = useStyles();
  return (
    <View style={styles.splash}>
      <StatusBar barStyle="light-content" />
      <Rings />
      {JOB_WORDS.map(({ word, ...position }) => (
        <Text
          key={word}
          aria-hidden
          variant="title"
          color="headerRing"
          style={[styles.word, position]}
        >
          {word}
        </Text>
      ))}
      <Wordmark size={44} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  splash: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primary,
  },
  word: { position: 'absolute' },
}));
