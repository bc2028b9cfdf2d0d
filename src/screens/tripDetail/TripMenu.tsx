import { useNavigation } from '@react-navigation/native';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Repeat from 'lucide-react-native/icons/repeat';
import Route from 'lucide-react-native/icons/route';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { HeaderButton } from '../../components/controls/HeaderButton';
import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { getRepeatPrefill } from '../../domain/forms/manualTripForm';
import { formatCount } from '../../domain/numbers/formatNumber';
import type { Trip } from '../../domain/records/trip';
import { listTripSplits } from '../../domain/trips/tripSplit';
import type { TripDetail } from '../../operations/trips/observeTripDetail';
import { SplitSheet } from './SplitSheet';

type TripAction = (savedTrip: Trip) => void;

interface TripMenuProps {
  detail: TripDetail;
  /** Runs `action` once the form has no unsaved edits. */
  onAction: (action: TripAction) => void;
  onDelete: () => void;
}

/** The header's menu button and its sheets. */
export function TripMenu({ detail, onAction, onDelete }: TripMenuProps) {
  const { trip, previousTripId, nextTripId, tourTripIds } = detail;
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'split' | null>(null);

  useLayoutEffect(() => {
    const openMenu = () => {
      Keyboard.dismiss();
      setOpenSheet('menu');
    };
    navigation.setOptions({
      headerRight: () => <HeaderButton label="Trip actions" icon={Ellipsis} onPress={openMenu} />,
    });
    return () => {
      navigation.setOptions({ headerRight: undefined });
    };
  }, [navigation]);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  const options: (SheetOption<TripAction | 'delete'> | false)[] = [
    tourTripIds !== null && {
      label: 'Edit as a tour',
      subtitle: `One client and purpose for ${formatCount(tourTripIds.length, 'trip')}`,
      icon: Route,
      value: () => {
        navigation.navigate('Tour', { tripIds: tourTripIds });
      },
    },
    {
      label: 'Repeat this trip',
      icon: Repeat,
      value: (savedTrip) => {
        navigation.navigate('ManualTrip', { prefill: getRepeatPrefill(savedTrip) });
      },
    },
    listTripSplits(trip).length > 0 && {
      label: 'Split at a stop',
      icon: Split,
      value: () => {
        setOpenSheet('split');
      },
    },
    previousTripId !== null && {
      label: 'Merge with previous trip',
      icon: ArrowLeftToLine,
      value: () => {
        navigation.navigate('MergeTrips', { tripIds: [previousTripId, trip.id] });
      },
    },
    nextTripId !== null && {
      label: 'Merge with next trip',
      icon: ArrowRightToLine,
      value: () => {
        navigation.navigate('MergeTrips', { tripIds: [trip.id, nextTripId] });
      },
    },
    { label: 'Delete', icon: Trash, tone: 'danger', value: 'delete' },
  ];
  return (
    <>
      <OptionSheet
        isOpen={openSheet === 'menu'}
        title="This trip"
        options={options.filter((option) => option !== false)}
        onClose={closeSheet}
        onSelect={(action) => {
          if (action === 'delete') onDelete();
          else onAction(action);
        }}
      />
      <SplitSheet isOpen={openSheet === 'split'} trip={trip} onClose={closeSheet} />
    </>
  );
}
