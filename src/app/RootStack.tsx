import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/about/AboutScreen';
import { AllTripsScreen } from '../screens/allTrips/AllTripsScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { BreakdownScreen } from '../screens/breakdown/BreakdownScreen';
import { BreakdownTripsScreen } from '../screens/breakdownTrips/BreakdownTripsScreen';
import { DeleteAllDataScreen } from '../screens/deleteAllData/DeleteAllDataScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InboxScreen } from '../screens/inbox/InboxScreen';
import { ManualTripScreen } from '../screens/manualTrip/ManualTripScreen';
import { MergeTripsScreen } from '../screens/mergeTrips/MergeTripsScreen';
import { NamedLocationFormScreen } from '../screens/namedLocationForm/NamedLocationFormScreen';
import { NamedLocationsScreen } from '../screens/namedLocations/NamedLocationsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProblemTripsScreen } from '../screens/problemTrips/ProblemTripsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { PurposesScreen } from '../screens/purposes/PurposesScreen';
import { RateCalculatorScreen } from '../screens/rateCalculator/RateCalculatorScreen';
import { RateFormScreen } from '../screens/rateForm/RateFormScreen';
import { RatesScreen } from '../screens/rates/RatesScreen';
import { ReadyToFileScreen } from '../screens/readyToFile/ReadyToFileScreen';
import { RecordPaymentScreen } from '../screens/recordPayment/RecordPaymentScreen';
import { ReportsScreen } from '../screens/reports/ReportsScreen';
import { RestoreScreen } from '../screens/restore/RestoreScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TourScreen } from '../screens/tour/TourScreen';
import { TrackingCheckScreen } from '../screens/trackingCheck/TrackingCheckScreen';
import { TripDetailScreen } from '../screens/tripDetail/TripDetailScreen';
import { VehicleFormScreen } from '../screens/vehicleForm/VehicleFormScreen';
import { VehiclesScreen } from '../screens/vehicles/VehiclesScreen';
import { VehicleYearScreen } from '../screens/vehicleYear/VehicleYearScreen';
import { WorkHoursScreen } from '../screens/workHours/WorkHoursScreen';
import type { RootStackParamList } from './routes';
import { DARK_HEADER_OPTIONS, getManualTripOptions, getScreenOptions } from './screenOptions';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStackNavigator = typeof Stack;

// Gives `useNavigation` the types of these routes.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStackNavigator {}
}

/** `getComponent` defers the evaluation of each screen's modules until it is first opened. */
export function RootStack({ isOnboarded }: { isOnboarded: boolean }) {
  return (
    <Stack.Navigator screenOptions={getScreenOptions}>
      <Stack.Group screenOptions={DARK_HEADER_OPTIONS}>
        {isOnboarded ? (
          <Stack.Screen name="Inbox" getComponent={() => InboxScreen} />
        ) : (
          <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
        )}
      </Stack.Group>
      {isOnboarded && (
        <Stack.Group>
          <Stack.Screen name="AllTrips" getComponent={() => AllTripsScreen} />
          <Stack.Screen name="TripDetail" getComponent={() => TripDetailScreen} />
          <Stack.Screen
            name="ManualTrip"
            getComponent={() => ManualTripScreen}
            options={getManualTripOptions}
          />
          <Stack.Screen name="Tour" getComponent={() => TourScreen} />
          <Stack.Screen name="MergeTrips" getComponent={() => MergeTripsScreen} />
          <Stack.Screen name="RecordPayment" getComponent={() => RecordPaymentScreen} />

          <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
          <Stack.Screen name="Breakdown" getComponent={() => BreakdownScreen} />
          <Stack.Screen name="BreakdownTrips" getComponent={() => BreakdownTripsScreen} />
          <Stack.Screen name="ReadyToFile" getComponent={() => ReadyToFileScreen} />
          <Stack.Screen name="ProblemTrips" getComponent={() => ProblemTripsScreen} />
          <Stack.Screen name="RateCalculator" getComponent={() => RateCalculatorScreen} />

          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
          <Stack.Screen name="TrackingCheck" getComponent={() => TrackingCheckScreen} />
          <Stack.Screen name="WorkHours" getComponent={() => WorkHoursScreen} />
          <Stack.Screen name="NamedLocations" getComponent={() => NamedLocationsScreen} />
          <Stack.Screen name="NamedLocationForm" getComponent={() => NamedLocationFormScreen} />
          <Stack.Screen name="Purposes" getComponent={() => PurposesScreen} />
          <Stack.Screen name="Rates" getComponent={() => RatesScreen} />
          <Stack.Screen name="RateForm" getComponent={() => RateFormScreen} />
          <Stack.Screen name="Vehicles" getComponent={() => VehiclesScreen} />
          <Stack.Screen name="VehicleForm" getComponent={() => VehicleFormScreen} />
          <Stack.Screen name="VehicleYear" getComponent={() => VehicleYearScreen} />
          <Stack.Screen name="Profile" getComponent={() => ProfileScreen} />
          <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
          <Stack.Screen name="Import" getComponent={() => ImportScreen} />
          <Stack.Screen name="DeleteAllData" getComponent={() => DeleteAllDataScreen} />
          <Stack.Screen name="About" getComponent={() => AboutScreen} />
        </Stack.Group>
      )}
      {/* Without `navigationKey`, a restore that ends onboarding would leave only this screen. */}
      <Stack.Screen
        name="Restore"
        navigationKey={isOnboarded ? 'settings' : 'onboarding'}
        getComponent={() => RestoreScreen}
      />
    </Stack.Navigator>
  );
}
