import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { limits } from '../api/limits';
import type { Place } from '../api/schema';
import { useServices } from '../context/ServicesContext';
import { createStylesHook, radius, spacing } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import type { FieldProps } from './Field';
import { Icon } from './Icon';
import { type PinKind, pinMarkers } from './map/markers';
import { PinMap } from './map/PinMap';
import { Notice } from './Notice';
import { PlaceResults } from './PlaceResults';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextField } from './TextField';
import {
  type LocationStatus,
  type PickedLocation,
  useLocationPicker,
} from './useLocationPicker';

export type { PickedLocation };

interface LocationPickerProps extends Partial<FieldProps> {
  value?: PickedLocation;
  onChange(location: PickedLocation): void;
  kind?: PinKind;
  /** Opens the keyboard on mount. */
  autoFocus?: boolean;
}

/** Picks a location by address search or GPS, and then refines it with a movable pin. */
export function LocationPicker({
  value,
  onChange,
  kind = 'home',
  label,
  ...fieldProps
}: LocationPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const picker = useLocationPicker(value, onChange);
  const isSearching = searchText.trim() !== '';

  function selectPlace(place: Place) {
    Keyboard.dismiss();
    setSearchText('');
    picker.selectPlace(place);
  }

  return (
    <Column gap="md">
      <TextField
        {...fieldProps}
        label={label ?? t('pickers:location.searchLabel')}
        placeholder={t('pickers:location.placeholder')}
        maxLength={limits.SearchText.maxLength}
        autoCorrect={false}
        returnKeyType="search"
        value={searchText}
        onChangeText={setSearchText}
      />
      {isSearching ? (
        <PlaceResults
          searchText={searchText.trim()}
          bias={value}
          onSelect={selectPlace}
        />
      ) : (
        <>
          <Button
            variant="secondary"
            icon="crosshairs-gps"
            label={t('pickers:location.useGps')}
            isBusy={picker.status === 'locating'}
            onPress={picker.locateDevice}
          />
          <StatusNotice status={picker.status} />
          {value ? (
            <Card style={styles.mapCard}>
              <Row gap="md" style={styles.caption}>
                <Icon name="map-marker-check" color="link" />
                <Column isFlexible>
                  <Text aria-live="polite" variant="label">
                    {picker.status === 'naming'
                      ? t('pickers:location.naming')
                      : value.label || t('pickers:location.unnamed')}
                  </Text>
                  <Text variant="meta" color="textSecondary">
                    {t('pickers:location.moveHint')}
                  </Text>
                </Column>
              </Row>
              <PinMap
                position={value}
                kind={kind}
                onChange={picker.movePin}
                style={styles.map}
              />
            </Card>
          ) : (
            <MapPlaceholder kind={kind} />
          )}
        </>
      )}
    </Column>
  );
}

function MapPlaceholder({ kind }: { kind: PinKind }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const PinMarker = pinMarkers[kind];
  return (
    <Column gap="md" style={styles.placeholder}>
      <PinMarker />
      <Text variant="meta" color="onTint" isCentered>
        {t('pickers:location.mapPlaceholder')}
      </Text>
    </Column>
  );
}

function StatusNotice({ status }: { status: LocationStatus }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  if (status === 'idle' || status === 'locating' || status === 'naming') {
    return null;
  }
  return (
    <Column aria-live="polite">
      <Notice
        icon="map-marker-alert-outline"
        tone="warning"
        message={t(`pickers:location.status.${status}`)}
      />
      {status === 'blocked' && (
        <Button
          variant="text"
          label={t('pickers:location.openSettings')}
          onPress={() => permissions.openSettings()}
        />
      )}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mapCard: { gap: 0, padding: 0, overflow: 'hidden' },
  map: { height: 200, borderRadius: 0 },
  caption: { padding: spacing.md },
  placeholder: {
    alignItems: 'center',
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
