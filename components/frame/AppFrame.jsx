import { useEffect } from 'react';
import { View } from 'react-native';
import { LookContext, useSystemLook } from '../../hooks/useLook';
import { watchKeyPresses } from '../../services/device/keyPresses';
import { fingerProps } from '../../utils/fingerProps';
import { noteInput, noteLift } from '../../utils/personInput';

const NOTE_TOUCHES = fingerProps({
  onDown: ({ nativeEvent }) => noteInput({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
  onUp: noteLift,
});

/** The page under every screen. It supplies the look, and notes each touch and key. */
export function AppFrame({ children }) {
  const look = useSystemLook();
  useEffect(() => watchKeyPresses(() => noteInput()), []);
  return (
    <LookContext value={look}>
      <View role="main" style={{ flex: 1, backgroundColor: look.palette.page }} {...NOTE_TOUCHES}>
        {children}
      </View>
    </LookContext>
  );
}
