import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Standing } from '../../rules/parentView';
import { colours, radii, space } from '../../theme';
import { Icon } from '../Icon';
import { Label } from '../Label';
import { Row } from '../layout';
import { Touchable } from '../Touchable';

const SKILL_NAMES = [labels.parent.skillName, labels.parent.skillSounds, labels.parent.skillShapes];
const GROUNDS = { standingNew: colours.line, standingLearning: colours.star, standingKnown: colours.right };

function Mark({ standing }: { standing: Standing }): JSX.Element {
  return (
    <Disc style={{ backgroundColor: GROUNDS[standing] }}>
      {standing === 'standingLearning' && <Icon name="again" size={16} colour={colours.ink} />}
      {standing === 'standingKnown' && <Icon name="check" size={16} colour={colours.surface} />}
    </Disc>
  );
}

/** For a screen reader. */
export function describeSkills(skills: readonly Standing[]): string {
  return skills.map((standing, index) => `${SKILL_NAMES[index]}: ${labels.parent[standing]}`).join('. ');
}

/** How well a letter's name, sounds and shapes are held. */
export function SkillMarks({ skills }: { skills: readonly Standing[] }): JSX.Element[] {
  return skills.map((standing, index) => (
    <Skill key={index}>
      <Mark standing={standing} />
      <Label size="caption" colour={colours.inkSoft} maxFontSizeMultiplier={1.1}>
        {SKILL_NAMES[index]}
      </Label>
    </Skill>
  ));
}

export function SkillLegend(): JSX.Element {
  return (
    <Row style={{ gap: space.md }}>
      {(Object.keys(GROUNDS) as Standing[]).map((standing) => (
        <Touchable
          key={standing}
          label={labels.parent[standing]}
          speaks="press"
          style={{ flexDirection: 'row', gap: space.xs }}
        >
          <Mark standing={standing} />
          <Label size="caption" maxFontSizeMultiplier={1.3}>
            {labels.parent[standing]}
          </Label>
        </Touchable>
      ))}
    </Row>
  );
}

const Skill = styled.View`
  align-items: center;
  padding-top: ${space.sm}px;
`;

const Disc = styled(Row)`
  width: 26px;
  height: 26px;
  border-radius: ${radii.round}px;
`;
