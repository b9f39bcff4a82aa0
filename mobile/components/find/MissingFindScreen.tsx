import { NotFoundScreen } from '../base/NotFoundScreen';

export function MissingFindScreen() {
  return (
    <NotFoundScreen
      title="This find isn’t here"
      message="It may have been deleted, or saved on another device."
    />
  );
}
