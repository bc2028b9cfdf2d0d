import { ProgressScreen } from '../../components/feedback/ProgressScreen';
import { IntroStep } from './IntroStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './QuestionStep';
import { RefusalStep } from './RefusalStep';
import { ResultStep } from './ResultStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const { step, setStep, chooseFile, changeOptions } = useImportFlow();
  switch (step.name) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} />;
    case 'reading':
      return <ProgressScreen label="Reading your file…" fraction={step.fraction} />;
    case 'refused':
      return (
        <RefusalStep fileName={step.fileName} message={step.message} onChooseFile={chooseFile} />
      );
    case 'mapping':
      return (
        <MappingStep
          source={step.source}
          onSubmit={(mapping) => {
            changeOptions(step.source, { mapping });
          }}
          onChooseFile={chooseFile}
        />
      );
    case 'question':
      return (
        <QuestionStep
          optionName={step.optionName}
          onAnswer={(changes) => {
            changeOptions(step.source, changes);
          }}
          onChooseFile={chooseFile}
        />
      );
    case 'preview':
      return (
        <PreviewStep
          source={step.source}
          preview={step.preview}
          onChangeOptions={(changes) => {
            changeOptions(step.source, changes);
          }}
          onEditColumns={() => {
            setStep({ name: 'mapping', source: step.source });
          }}
          onChooseFile={chooseFile}
          onImported={(result) => {
            setStep({ name: 'result', result });
          }}
        />
      );
    case 'result':
      return (
        <ResultStep
          result={step.result}
          onUndone={() => {
            setStep({ name: 'intro' });
          }}
        />
      );
  }
}
