import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { DoubleTapGuard } from '../components/layout/DoubleTapGuard';
import { Toasts } from '../components/operator/Toasts';
import { KEYS } from '../hooks/operator/queryKeys';
import { useRequestAlerts } from '../hooks/operator/useRequests';
import { selectClub } from '../redux/slices/club';
import { selectIsOwner } from '../redux/slices/connection';
import { AddDevice } from '../screens/operator/AddDevice';
import { ChoosePin } from '../screens/operator/ChoosePin';
import { ClubExport } from '../screens/operator/ClubExport';
import { ClubSettings } from '../screens/operator/ClubSettings';
import { DeviceList } from '../screens/operator/DeviceList';
import { KioskLook } from '../screens/operator/KioskLook';
import { MemberEdit } from '../screens/operator/MemberEdit';
import { MemberImport } from '../screens/operator/MemberImport';
import { MemberList } from '../screens/operator/MemberList';
import { OperatorHome } from '../screens/operator/OperatorHome';
import { StaffSettings } from '../screens/operator/StaffSettings';
import { interceptBack } from '../services/device/backGuard';
import { ThemedNavigation } from './ThemedNavigation';

const Stack = createNativeStackNavigator();

function StackLayout({ navigation, children }) {
  const queries = useQueryClient();
  // No member's details stay in memory behind the kiosk.
  useEffect(() => () => queries.removeQueries({ queryKey: KEYS.all }), [queries]);
  useEffect(() => interceptBack(() => navigation.canGoBack() && navigation.goBack()), [navigation]);
  return (
    <>
      {children}
      <Toasts />
    </>
  );
}

export function OperatorNavigator() {
  const clubId = useSelector(selectClub)?.id;
  const hasClub = clubId !== undefined;
  const isOwner = useSelector(selectIsOwner);
  const needsNewPin = useSelector((state) => state.lock.needsNewPin);
  const [screenChanges, countScreenChange] = useReducer((count) => count + 1, 0);
  useRequestAlerts(hasClub);
  return (
    <ThemedNavigation onStateChange={countScreenChange}>
      <Stack.Navigator
        initialRouteName={hasClub && needsNewPin ? 'ReplacePin' : undefined}
        screenOptions={{ headerShown: false }}
        layout={(props) => <StackLayout {...props} />}
      >
        {hasClub ? (
          // Pairing can change the club or the role under an open screen. A new key goes back to Home.
          <Stack.Group navigationKey={`${clubId} ${isOwner}`}>
            <Stack.Screen name="Home" component={OperatorHome} />
            <Stack.Screen name="Members" component={MemberList} />
            <Stack.Screen name="Member" component={MemberEdit} />
            <Stack.Screen name="Settings" component={isOwner ? ClubSettings : StaffSettings} />
            <Stack.Screen name="Import" component={MemberImport} />
            <Stack.Screen name="Export" component={ClubExport} />
            <Stack.Screen name="KioskLook" component={KioskLook} />
            <Stack.Screen name="Devices" component={DeviceList} />
            <Stack.Screen name="AddDevice" component={AddDevice} />
            <Stack.Screen name="ChoosePin" component={ChoosePin} />
            <Stack.Screen
              name="ReplacePin"
              component={ChoosePin}
              initialParams={{ next: 'Home' }}
            />
          </Stack.Group>
        ) : (
          <Stack.Screen name="ClubSetup" component={ClubSettings} />
        )}
      </Stack.Navigator>
      <DoubleTapGuard key={screenChanges} />
    </ThemedNavigation>
  );
}
