import type { LocationPrecision } from '@leafmark/domain/location';
import type { SettingsEdit } from '@leafmark/domain/sync';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectExposure, selectIsRoundingUnsent, selectSettings, updateSettings } from '../../store';
import { colors, radii, spacing } from '../../styles/tokens';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Notice } from '../base/Notice';
import { SegmentedTabs } from '../base/SegmentedTabs';
import { SwitchRow } from '../base/SwitchRow';
import { Text } from '../base/Text';
import { formatFindCount } from '../find/labels';
import { SharingNoticeSheet } from '../sharing/SharingNoticeSheet';

const PRECISION_OPTIONS = [
  { value: 'km1', label: 'Rounded to 1 km' },
  { value: 'exact', label: 'Exact position' },
] as const;

const PRECISION_EXPLANATIONS: Record<LocationPrecision, string> = {
  km1: 'Researchers see only the rough area. Choosing this also rounds every find you’ve already shared, from any device. Your own map keeps the exact spot.',
  exact:
    'Finds you share or edit from now on, on any device, show exactly where the tree stands. Take care near your home.',
};

function UnroundedFindsNotice({ onRound }: { onRound: () => void }) {
  const findCount = useAppSelector(selectExposure).exactPositionCount;
  const isRoundingUnsent = useAppSelector(selectIsRoundingUnsent);
  const { locationPrecision } = useAppSelector(selectSettings);
  if (findCount === 0 || (locationPrecision === 'exact' && !isRoundingUnsent)) return null;
  if (!isRoundingUnsent) {
    return (
      <Notice
        tone="neutral"
        title={`${formatFindCount(findCount)} shared with an exact position`}
        message="That was chosen earlier. Finds you share or edit here are rounded."
      >
        <Button label="Round all to 1 km" variant="secondary" compact onPress={onRound} />
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      title={`${formatFindCount(findCount)} still to be rounded on the server`}
      message="This finishes by itself when you’re online and signed in to the account you shared with."
    />
  );
}

export function SharingSettings() {
  const dispatch = useAppDispatch();
  const { defaultShare, locationPrecision, hasAcceptedSharingNotice } = useAppSelector(selectSettings);
  const [isNoticeOpen, setIsNoticeOpen] = useState(false);

  function saveSettings(changes: SettingsEdit): void {
    dispatch(updateSettings(changes)).catch(showSaveError);
  }

  function setDefaultShare(isOn: boolean): void {
    if (isOn && !hasAcceptedSharingNotice) setIsNoticeOpen(true);
    else saveSettings({ defaultShare: isOn });
  }

  return (
    <InfoSection title="Sharing for science" icon="flask-outline">
      <SwitchRow
        label="Share new finds"
        description="Each is sent once it has a species and you’re signed in. You can change this for any find."
        value={defaultShare}
        onChange={setDefaultShare}
      />
      {defaultShare && !hasAcceptedSharingNotice && (
        <Notice
          tone="warning"
          title="Sharing new finds is paused"
          message="What’s shared, and how it’s used, has changed since you turned this on. New finds stay private until you agree."
        >
          <Button
            label="See what’s shared"
            variant="secondary"
            compact
            onPress={() => setIsNoticeOpen(true)}
          />
        </Notice>
      )}
      <View style={styles.precision}>
        <Text variant="bodyStrong">Location precision</Text>
        <View style={styles.outline}>
          <SegmentedTabs
            label="Location precision"
            options={PRECISION_OPTIONS}
            value={locationPrecision}
            onChange={(value) => saveSettings({ locationPrecision: value })}
          />
        </View>
        <Text aria-live="polite" variant="caption">
          {PRECISION_EXPLANATIONS[locationPrecision]}
        </Text>
      </View>
      <UnroundedFindsNotice onRound={() => saveSettings({ locationPrecision: 'km1' })} />
      {isNoticeOpen && (
        <SharingNoticeSheet
          onAccept={() => saveSettings({ defaultShare: true })}
          onClose={() => setIsNoticeOpen(false)}
        />
      )}
    </InfoSection>
  );
}

const styles = StyleSheet.create({
  precision: { gap: spacing.sm, paddingTop: spacing.ms, borderTopWidth: 1, borderTopColor: colors.border },
  // The track is nearly the colour of the section.
  outline: { borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.track },
});
