import type { LocationPrecision } from '@leafmark/domain/location';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showSaveError } from '../../hooks/showToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectSettings, selectUnroundedFindCount, updateSettings, type Settings } from '../../store';
import { colors, radii, spacing } from '../../styles/tokens';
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
  km1: 'Researchers see only the rough area, also for finds you’ve already shared. Your own map keeps the exact spot.',
  exact: 'Finds you share or edit from now on show exactly where the tree stands. Take care near your home.',
};

function UnroundedFindsNotice() {
  const findCount = useAppSelector(selectUnroundedFindCount);
  if (findCount === 0) return null;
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

  function saveSettings(changes: Partial<Settings>): void {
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
      <UnroundedFindsNotice />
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
