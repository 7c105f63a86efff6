import type { JSX } from 'react';
import { styleDigits } from '../../arabic/digits';
import { say, tuneNarrator } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { NarrationRate } from '../../contracts/records';
import { useDigits } from '../../hooks/useDigits';
import { crashReporter } from '../../state/crashes';
import { changeSettings } from '../../state/settings';
import { useSaved } from '../../state/store';
import { CrashList } from './CrashList';
import { Section } from './Section';
import { Segments } from './Segments';

const ON_OFF = [
  [true, labels.parent.on],
  [false, labels.parent.off],
] as const;
const RATES = [0.8, 1, 1.2] as const;
const NUMERALS = (['arabic', 'western'] as const).map((style) => [style, styleDigits(123, style)] as const);

export function SettingsSection(): JSX.Element {
  const digits = useDigits();
  const { soundOn, narrationRate, numerals, crashReports } = useSaved((state) => state.settings);

  function chooseRate(rate: NarrationRate): void {
    changeSettings({ narrationRate: rate });
    // Tuned here too, so that this sample is already at the new speed.
    tuneNarrator(soundOn, rate);
    say(labels.app.name);
  }

  return (
    <Section title={labels.parent.settings}>
      <Segments
        testID="sound"
        title={labels.parent.sound}
        options={ON_OFF}
        chosen={soundOn}
        onChoose={(on) => changeSettings({ soundOn: on })}
      />
      <Segments
        silent
        testID="speed"
        title={labels.parent.speed}
        options={RATES.map((rate) => [rate, digits(`${rate}×`)])}
        chosen={narrationRate}
        onChoose={chooseRate}
      />
      <Segments
        silent
        testID="numerals"
        title={labels.parent.numerals}
        options={NUMERALS}
        chosen={numerals}
        onChoose={(style) => changeSettings({ numerals: style })}
      />
      <Segments
        testID="crashes"
        title={labels.parent.crashes}
        options={ON_OFF}
        chosen={crashReports}
        onChoose={(on) => (on ? crashReporter.enable() : crashReporter.disable())}
      />
      {crashReports && <CrashList />}
    </Section>
  );
}
