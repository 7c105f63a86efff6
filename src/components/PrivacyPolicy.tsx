import type { JSX } from 'react';
import { PRIVACY_POLICY } from '../content/privacy';
import { space } from '../theme';
import { Direction } from './Direction';
import { Label } from './Label';

/** The stores want the policy inside the app as well as at an address. */
export function PrivacyPolicy(): JSX.Element[] {
  return PRIVACY_POLICY.map(({ lang, dir, paragraphs }) => (
    <Direction key={lang} testID={`policy-${lang}`} dir={dir} style={{ gap: space.sm, paddingVertical: space.sm }}>
      {paragraphs.map((paragraph) => (
        <Label key={paragraph} start style={{ writingDirection: dir }}>
          {paragraph}
        </Label>
      ))}
    </Direction>
  ));
}
