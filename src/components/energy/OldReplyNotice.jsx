import { formatAge } from '../../utils/formatTime';
import Notice from '../common/Notice';

/** Says how old the figures of a reply are, once they could not be renewed. */
export default function OldReplyNotice({ reply }) {
  const { isOld, error, fetchedAt, now, retry } = reply;
  if (!isOld) {
    return null;
  }
  return (
    <Notice tone="warning" action={error && 'Try again'} onAction={retry}>
      {error ? `${error.message}.` : 'Updating.'} These figures were loaded{' '}
      {formatAge(fetchedAt, now)}.
    </Notice>
  );
}
