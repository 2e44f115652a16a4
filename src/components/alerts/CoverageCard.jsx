import { StyleSheet } from 'react-native';
import { countOf } from '../../utils/countOf';
import { formatAge } from '../../utils/formatTime';
import { TOKEN_PROBLEMS } from '../../utils/statusWords';
import Card from '../common/Card';
import IconLine from '../common/IconLine';
import AlertLimitsNote from './AlertLimitsNote';

/** What is watched, when it was last checked, and what alerts cannot promise. */
export default function CoverageCard({ coverage, now }) {
  const { installationName, tokenProblem, feedOnlyCount } = coverage;
  const verb = tokenProblem ? 'Not watching' : 'Watching';
  return (
    <Card title={`${verb} ${installationName}`} style={styles.card}>
      <IconLine icon="bell-outline">{watchedWords(coverage)}</IconLine>
      <IconLine icon="clock-outline">{checkWords(coverage, now)}</IconLine>
      {feedOnlyCount > 0 && (
        <IconLine icon="eye-off-outline">
          The portal does not log {countOf(feedOnlyCount, 'panel')}, which
          background checks therefore miss.
        </IconLine>
      )}
      <AlertLimitsNote />
    </Card>
  );
}

function watchedWords({ tokenProblem, panelCount, hasOtherInstallations }) {
  if (tokenProblem) {
    return `${TOKEN_PROBLEMS[tokenProblem]}.`;
  }
  const watched =
    panelCount === 0
      ? 'Its own alarms. No panel has its alert on.'
      : `Its own alarms and ${countOf(panelCount, 'panel')}.`;
  return hasOtherInstallations
    ? `${watched} Your other installations are not watched.`
    : watched;
}

function checkWords({ isScheduled, lastCheck }, now) {
  if (!isScheduled) {
    return 'Background checks are off.';
  }
  if (!lastCheck) {
    return 'No background check has run yet.';
  }
  const age = formatAge(lastCheck.at, now);
  return lastCheck.succeeded
    ? `Last background check: ${age}.`
    : `Last background check: ${age}. It got no values.`;
}

const styles = StyleSheet.create({
  card: { gap: 8 },
});
