import { type ReactNode, useState } from 'react';
import type { FakeServices } from '../../fakes/services.ts';
import type { RecognizerMode } from '../../fakes/speech-recognizer.ts';
import { OptionSelect } from './OptionSelect.tsx';
import { usePolledValue } from './usePolledValue.ts';

const MODE_LABELS: Record<RecognizerMode, string> = {
  finalResults: 'Final results',
  interimOnly: 'Interim results only',
  denied: 'Microphone denied',
  languageMissing: 'Language not installed',
  unsupported: 'No on-device support',
};

export function VoiceControls({ services }: { services: FakeServices }): ReactNode {
  const { speechRecognizer, speechSynthesizer } = services;
  const [utterance, setUtterance] = useState('Hey coach, log set 8 reps 60');
  const isRecognizing = usePolledValue(() => speechRecognizer.isRecognizing());
  const spokenTexts = usePolledValue(() => speechSynthesizer.spokenTexts.slice(-3)) ?? [];

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        speechRecognizer.hearSpeech(utterance);
      }}
    >
      <fieldset>
        <legend>Voice</legend>
        <input
          aria-label="Utterance"
          value={utterance}
          onChange={(event) => setUtterance(event.target.value)}
        />
        <button disabled={!isRecognizing}>{isRecognizing ? 'Say it' : 'Microphone is off'}</button>
        <button type="button" onClick={() => speechRecognizer.endSession('interrupted')}>
          Interrupt with a call
        </button>
        <OptionSelect
          label="Recogniser"
          optionLabels={MODE_LABELS}
          onChange={(mode) => speechRecognizer.setMode(mode)}
        />
        {spokenTexts.map((text, index) => (
          <output key={index}>Spoken: {text}</output>
        ))}
      </fieldset>
    </form>
  );
}
