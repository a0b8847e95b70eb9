import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useEvent} from '../../api/events';
import type {Schemas} from '../../api/types';
import {useVendors} from '../../api/vendors';
import {EventHeader} from '../../components/layout/EventHeader';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/layout/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import type {ScreenProps} from '../../navigation/types';
import {RemoveVendorDialog} from './RemoveVendorDialog';
import {VendorActionSheet} from './VendorActionSheet';
import {VendorFormSheet} from './VendorFormSheet';
import {VendorGroupCell} from './VendorGroupCell';
import {VendorRow} from './VendorRow';
import {VendorSummary} from './VendorSummary';

type OpenOverlay = {name: 'add'} | {name: 'actions' | 'edit' | 'remove'; vendor: Schemas['Vendor']};

export function VendorsScreen({route, navigation}: ScreenProps<'Vendors'>) {
  const {eventId, filter} = route.params;
  const {t} = useTranslation();
  const vendors = useVendors(eventId, filter);
  const canManage = useEvent(eventId).data?.permissions.includes('manage_vendors') ?? false;
  const [openOverlay, setOpenOverlay] = useState<OpenOverlay>();
  const closeOverlay = () => setOpenOverlay(undefined);
  const addAction = canManage
    ? {
        icon: Plus,
        label: t('vendors.add'),
        variant: 'primary' as const,
        requiresNetwork: true,
        onPress: () => setOpenOverlay({name: 'add'}),
      }
    : undefined;

  const emptyStates = {
    all: {
      title: t('vendors.emptyTitle'),
      message: t(canManage ? 'vendors.emptyMessage' : 'vendors.emptyStaffMessage'),
      action: addAction,
    },
    expected: {title: t('vendors.allArrivedTitle'), message: t('vendors.allArrivedMessage')},
    arrived: {title: t('vendors.noneArrivedTitle'), message: t('vendors.noneArrivedMessage')},
  };
  return (
    <Screen
      header={
        <EventHeader
          eventId={eventId}
          title={t('vendors.title')}
          actions={addAction && [addAction]}
        />
      }>
      <PagedList
        query={vendors}
        separator="none"
        header={
          <VendorSummary
            eventId={eventId}
            filter={filter}
            onFilterChange={value => navigation.setParams({filter: value})}
          />
        }
        renderItem={vendor => (
          <VendorGroupCell vendor={vendor} allVendors={vendors.data ?? []}>
            {/* The key stops a recycled cell from showing another vendor's pending arrival. */}
            <VendorRow
              key={vendor.id}
              vendor={vendor}
              onPress={() => setOpenOverlay({name: 'actions', vendor})}
            />
          </VendorGroupCell>
        )}
        empty={<EmptyState illustration="guests" {...emptyStates[filter ?? 'all']} />}
      />
      {openOverlay?.name === 'add' && <VendorFormSheet eventId={eventId} onClose={closeOverlay} />}
      {openOverlay?.name === 'actions' && (
        <VendorActionSheet
          vendor={openOverlay.vendor}
          canManage={canManage}
          onOpen={name => setOpenOverlay({...openOverlay, name})}
          onClose={closeOverlay}
        />
      )}
      {openOverlay?.name === 'edit' && (
        <VendorFormSheet eventId={eventId} vendor={openOverlay.vendor} onClose={closeOverlay} />
      )}
      {openOverlay?.name === 'remove' && (
        <RemoveVendorDialog vendor={openOverlay.vendor} onClose={closeOverlay} />
      )}
    </Screen>
  );
}
