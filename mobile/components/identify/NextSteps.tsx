import { getSpecies } from '@leafmark/domain/catalogue';
import type { KeyResponse } from '@leafmark/domain/key';
import { suggestPart } from '@leafmark/domain/nextPhoto';
import type { Candidate } from '@leafmark/domain/recognition';
import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useMemo, useState } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectCanAddPhoto, selectRecognitionPhotos } from '../../store';
import { SettingsGroup } from '../settings/SettingsGroup';
import { SettingsRow } from '../settings/SettingsRow';
import { PART_LABELS } from './partLabels';

interface NextStepsProps {
  findId: string;
  candidates: readonly Candidate[];
  keyResponse?: KeyResponse;
}

function AddPhotoRow({ findId, candidates }: NextStepsProps) {
  const navigation = useNavigation();
  const photos = useAppSelector((state) => selectRecognitionPhotos(state, findId));
  // Read once, because a later reply with another subject must not change this row.
  const [subjects] = useState(() => photos.map(({ result }) => result?.subject));
  const part = useMemo(() => suggestPart(candidates, subjects, dayjs().month() + 1), [candidates, subjects]);
  const group = candidates[0] ? getSpecies(candidates[0].speciesId).group : 'broadleaf';
  return (
    <SettingsRow
      icon="camera-plus-outline"
      title="Add another photo"
      description={`${PART_LABELS[part][group]} would help most in ${dayjs().format('MMMM')}`}
      trailingIcon="chevron-right"
      onPress={() => navigation.navigate('AddPhoto', { findId, part })}
    />
  );
}

/** The ways to settle doubt that leave this screen. */
export function NextSteps({ findId, candidates, keyResponse }: NextStepsProps) {
  const navigation = useNavigation();
  const canAddPhoto = useAppSelector((state) => selectCanAddPhoto(state, findId));
  return (
    <SettingsGroup title="Not sure?">
      {canAddPhoto && <AddPhotoRow findId={findId} candidates={candidates} />}
      <SettingsRow
        icon="key-outline"
        title="Use the tree key"
        description="Answer a few simple questions"
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('TreeKey', { findId, ...keyResponse })}
      />
    </SettingsGroup>
  );
}
