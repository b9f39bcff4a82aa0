import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectDeviceRecognizerStatus, selectIsDeviceOnly, setDeviceOnlyRecognition } from '../../store';
import { InfoSection } from '../base/InfoSection';
import { Notice } from '../base/Notice';
import { SwitchRow } from '../base/SwitchRow';

const PREPARING_NOTICE = {
  tone: 'neutral',
  icon: 'timer-sand',
  title: 'Getting ready for offline',
  message: 'Keep Leafmark open a little longer.',
} as const;

/** Equally long, so that a change of status moves no setting. */
const STATUS_NOTICES = {
  loading: PREPARING_NOTICE,
  ready: PREPARING_NOTICE,
  readyOffline: {
    tone: 'success',
    icon: 'cellphone-check',
    title: 'Ready to identify offline',
    message: 'Photos are named without signal.',
  },
  unavailable: {
    tone: 'warning',
    icon: 'cloud-off-outline',
    title: 'Can’t identify offline now',
    message: 'Reopen Leafmark online to retry.',
  },
} as const;

const INSECURE_CONTEXT_NOTICE = {
  ...STATUS_NOTICES.unavailable,
  title: 'Won’t reopen without signal',
  message: 'That needs a secure (https) address.',
} as const;

export function RecognitionSettings() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectDeviceRecognizerStatus);
  const isDeviceOnly = useAppSelector(selectIsDeviceOnly);
  const { isInsecureContext } = useServices().appInfo;
  const { runAction } = useExclusiveAction();

  return (
    <InfoSection title="Identifying" icon="image-search-outline">
      <SwitchRow
        label="Identify on this device only"
        description="No photo is sent for a second opinion from the server’s stronger model."
        value={isDeviceOnly}
        onChange={(value) => runAction(() => dispatch(setDeviceOnlyRecognition(value)))}
      />
      <Notice {...(isInsecureContext ? INSECURE_CONTEXT_NOTICE : STATUS_NOTICES[status])} />
    </InfoSection>
  );
}
