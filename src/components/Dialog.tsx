import type { JSX, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useSystemBack } from '../hooks/useSystemBack';
import { colours, radii, space } from '../theme';
import { Direction } from './Direction';
import { SCROLLS } from './touch/fingers';
import { TouchSurface } from './touch/TouchSurface';

interface DialogProps {
  label: string;
  onClose: () => void;
  testID?: string;
  children: ReactNode;
}

/** Shown for as long as it is mounted. */
export function Dialog({ label, onClose, testID, children }: DialogProps): JSX.Element {
  const { top } = useSafeAreaInsets();
  useSystemBack(() => {
    onClose();
    return true;
  });
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {/* It takes a browser's first focus, which would otherwise ring the message like a field. */}
      <TouchSurface tabIndex={-1} style={{ flex: 1, outlineStyle: 'solid', outlineWidth: 0 }}>
        <Veil behavior="padding" style={{ paddingTop: top }}>
          <ScrollView {...SCROLLS} contentContainerStyle={CENTRED} keyboardShouldPersistTaps="handled">
            <Panel dir="rtl" testID={testID}>
              {children}
            </Panel>
          </ScrollView>
        </Veil>
      </TouchSurface>
    </Modal>
  );
}

const CENTRED = { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: space.md } as const;

const Veil = styled(KeyboardAvoidingView)`
  flex: 1;
  background-color: ${colours.veil};
`;

const Panel = styled(Direction)`
  width: 100%;
  max-width: 440px;
  gap: ${space.sm}px;
  padding: ${space.md}px;
  border-radius: ${radii.lg}px;
  background-color: ${colours.surface};
`;
