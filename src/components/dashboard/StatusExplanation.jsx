import { useSelector } from 'react-redux';
import { selectStatus, selectTokenProblem } from '../../store/selectors/status';
import { explainStatus } from '../../utils/statusWords';
import Question from '../common/Question';

/** The state of the connection in a sentence. Render it while it is open. */
export default function StatusExplanation({ title, onClose }) {
  const message = useSelector(state =>
    explainStatus({
      status: selectStatus(state),
      isOnline: state.session.isOnline,
      tokenProblem: selectTokenProblem(state),
      pollProblem: state.live.pollProblem,
      pollSeconds: state.settings.pollSeconds,
      dataSaver: state.settings.dataSaver,
    }),
  );
  return (
    <Question
      title={title}
      message={message}
      answers={[]}
      cancelLabel="Close"
      onCancel={onClose}
    />
  );
}
