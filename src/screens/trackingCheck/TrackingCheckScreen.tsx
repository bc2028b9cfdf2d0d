import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { ListCard } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { findTrackingProblems, getAutoTrackingStatus } from '../../domain/trackingHealth';
import { getTrackingConditions } from '../../operations/location/getTrackingConditions';
import { PassedRow, ProblemRow } from './CheckRow';
import { findPassedChecks } from './trackingChecks';
import { TrackingSummary } from './TrackingSummary';

export const TrackingCheckScreen = observer(function TrackingCheckScreen() {
  const conditions = getTrackingConditions(useCore());
  const problems = findTrackingProblems(conditions);
  const passedChecks = findPassedChecks(conditions.permissions, problems);
  return (
    <Screen>
      <TrackingSummary problemCount={problems.length} status={getAutoTrackingStatus(conditions)} />
      {problems.length > 0 && (
        <Section title="Needs attention">
          <ListCard>
            {problems.map((problem, index) => (
              <ProblemRow key={problem} problem={problem} isMostUrgent={index === 0} />
            ))}
          </ListCard>
        </Section>
      )}
      {passedChecks.length > 0 && (
        <Section
          title="Working"
          footnote="After you restart your phone, open this app once so no drive is missed."
        >
          <ListCard>
            {passedChecks.map((check) => (
              <PassedRow key={check.problem} check={check} />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
});
