import { useNavigation } from '@react-navigation/native';
import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { hush } from '../audio/narrator';
import { labels } from '../content/labels';
import { HEADER_HEIGHT } from '../hooks/usePage';
import { useSystemBack } from '../hooks/useSystemBack';
import { PAGE_WIDTH, TOUCH, colours, space } from '../theme';
import { IconButton } from './IconButton';
import { ScreenTitle } from './ScreenTitle';
import { SCROLLS } from './touch/fingers';
import { TouchSurface } from './touch/TouchSurface';

interface ScreenProps {
  /** Spoken on a tap. */
  title?: string;
  /** Takes the place of the whole header. */
  header?: ReactNode;
  /** Sits at the end of the header. */
  action?: ReactNode;
  /** `list` leaves margins and scrolling to a list inside it; `fixed` never scrolls; `form` scrolls above the keyboard. */
  body?: 'scroll' | 'fixed' | 'list' | 'form';
  onBack?: () => void;
  testID?: string;
  children: ReactNode;
}

/** The margins of a screen's content, for a list that does its own scrolling. */
export const BODY = { flexGrow: 1, paddingHorizontal: space.md, paddingBottom: space.md, gap: space.md } as const;

export function Screen({ title, header, action, body = 'scroll', onBack, testID, children }: ScreenProps): JSX.Element {
  const navigation = useNavigation();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const back = (): void => {
    hush();
    if (onBack) onBack();
    else navigation.goBack();
  };
  useSystemBack(() => {
    if (!onBack || !navigation.isFocused()) return false;
    back();
    return true;
  });
  const scroller = (
    <ScrollView {...SCROLLS} contentContainerStyle={BODY} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
  return (
    <TouchSurface testID={testID} style={{ flex: 1 }}>
      <Ground style={{ paddingTop: top, paddingBottom: bottom, paddingHorizontal: Math.max(left, right) }}>
        <Page>
          <Header>
            {header ?? (
              <>
                <Side>
                  {(onBack || navigation.canGoBack()) && (
                    <IconButton testID="back" icon="back" label={labels.app.back} onPress={back} />
                  )}
                </Side>
                <Middle>{title && <ScreenTitle title={title} />}</Middle>
                <Side>{action}</Side>
              </>
            )}
          </Header>
          {body === 'scroll' && scroller}
          {body === 'form' && (
            // Android draws edge to edge, and so no longer shrinks the window for the keyboard.
            <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={{ flex: 1 }}>
              {scroller}
            </KeyboardAvoidingView>
          )}
          {(body === 'fixed' || body === 'list') && <Fill style={body === 'fixed' && BODY}>{children}</Fill>}
        </Page>
      </Ground>
    </TouchSurface>
  );
}

const Fill = styled.View`
  flex: 1;
`;

const Ground = styled(Fill)`
  align-items: center;
  background-color: ${colours.ground};
`;

const Page = styled(Fill)`
  width: 100%;
  max-width: ${PAGE_WIDTH}px;
`;

const Header = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${space.sm}px;
  min-height: ${HEADER_HEIGHT}px;
  padding: 0 ${space.md}px;
`;

const Side = styled.View`
  min-width: ${TOUCH}px;
`;

const Middle = styled(Fill)`
  justify-content: center;
`;
