import { observer } from 'mobx-react-lite';
import { useCore } from '../../app/AppContext';
import { YesNoQuestion } from '../../components/fields/YesNoQuestion';
import { Section } from '../../components/layout/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateSettings } from '../../operations/settings/updateSettings';

export const CommuteSection = observer(function CommuteSection() {
  const core = useCore();
  const answer = core.settingsStore.settings.isHomePrincipalPlaceOfBusiness;
  const saveAnswer = useAsyncAction((isHomePrincipalPlaceOfBusiness: boolean) =>
    updateSettings(core, { isHomePrincipalPlaceOfBusiness }),
  );
  const consequence = answer
    ? 'A direct drive between Home and Office isn’t treated as a commute.'
    : 'A direct drive between Home and Office is a commute, which isn’t deductible.';
  return (
    <Section title="Commuting" footnote={`${consequence} If you’re not sure, ask your accountant.`}>
      <YesNoQuestion
        question="Is your home your principal place of business?"
        value={answer}
        onChange={saveAnswer.run}
      />
    </Section>
  );
});
