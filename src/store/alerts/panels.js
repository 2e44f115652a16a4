import { SECOND } from '../../config/constants';
import { panelReport } from '../../utils/alerts/words';
import { presenceOf } from '../../utils/samples';
import { panelLevel } from '../../utils/thresholds';
import { selectInfo } from '../selectors/readings';
import { selectInstallationId } from '../slices/connection';
import { levelsChanged, selectHeldLevel } from '../slices/levels';
import { recordFindings } from './recordFindings';

/** Judges these panels by their current values: the level of each, and its alert. */
export function reviewPanels(runtime, panels) {
  const state = runtime.store.getState();
  const changes = [];
  const findings = [];

  for (const panel of panels) {
    const heldLevel = selectHeldLevel(state, panel.id);
    const reading = judgedReading(state, panel, heldLevel);
    if (!reading) {
      continue;
    }
    if (reading.level !== heldLevel) {
      changes.push({ panel, level: reading.level });
    }
    if (panel.alertEnabled) {
      findings.push(panelFinding(panel, reading, state.session.isActive));
    }
  }

  if (changes.length > 0) {
    const installationId = selectInstallationId(state);
    runtime.store.dispatch(levelsChanged({ installationId, changes }));
  }
  recordFindings(runtime, findings);
}

/** `{info, value, level}`, or null without a current value that can be judged. */
function judgedReading(state, panel, heldLevel) {
  const sample = state.live.samples[panel.readingId];
  if (presenceOf(sample) !== 'current') {
    return null;
  }
  const info = selectInfo(state, panel.readingId);
  const level = panelLevel(panel, info, sample.value, heldLevel);
  return level && { info, value: sample.value, level };
}

function panelFinding(panel, reading, isAppOpen) {
  return {
    key: `panel/${panel.id}`,
    level: reading.level,
    // A background check gets one look, and cannot wait to see if it lasts.
    hold: isAppOpen ? panel.holdSeconds * SECOND : 0,
    facts: { panelId: panel.id, readingId: panel.readingId },
    report: () => panelReport(panel, reading),
  };
}
