import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../../api/errors';
import {useRemindOwingOrders, useShopReminderPreview} from '../../../api/shop';
import type {Schemas} from '../../../api/types';
import {Button} from '../../../components/buttons/Button';
import {ErrorNotice, Notice} from '../../../components/indicators/Notice';
import {Card} from '../../../components/layout/Card';
import {DividedRows} from '../../../components/layout/Divider';
import {DetailRow} from '../../../components/lists/DetailRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {showSuccessToast} from '../../../components/overlays/Toast';
import {useOverlay} from '../../../components/overlays/useOverlay';
import {QueryState} from '../../../components/states/QueryState';
import {Skeleton} from '../../../components/states/Skeleton';
import {Text} from '../../../components/text/Text';
import {formatCount} from '../../../utils/text';
import {toPluralValues} from '../../Guests/guestLabels';

type Preview = Schemas['ShopReminderPreview'];

const countNames = ['smsCount', 'emailCount', 'alreadyRemindedCount', 'unreachableCount'] as const;

function exceedsSmsLimit({smsCount, remainingSmsCount}: Preview): boolean {
  return smsCount > remainingSmsCount;
}

export function RemindOwingSheet({eventId, onClose}: {eventId: string; onClose: () => void}) {
  const {t} = useTranslation();
  const overlay = useOverlay(onClose);
  const query = useShopReminderPreview(eventId);
  const remindOwingOrders = useRemindOwingOrders(eventId);
  const [errorMessage, setErrorMessage] = useState<string>();

  function sendReminders() {
    remindOwingOrders.mutate(undefined, {
      onSuccess: () => overlay.close(() => showSuccessToast(t('shop.remind.result'))),
      onError: error => setErrorMessage(getErrorMessage(error)),
    });
  }

  const footer = query.data && query.data.reachedCount > 0 && (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('shop.remind.confirm', toPluralValues(query.data.reachedCount))}
        isDisabled={exceedsSmsLimit(query.data)}
        isLoading={remindOwingOrders.isPending}
        requiresNetwork
        onPress={sendReminders}
      />
    </>
  );
  return (
    <Sheet overlay={overlay} title={t('shop.remind.title')} footer={footer}>
      <QueryState query={query} skeleton={<Skeleton height={180} />}>
        {preview => <ReminderCounts preview={preview} />}
      </QueryState>
    </Sheet>
  );
}

function ReminderCounts({preview}: {preview: Preview}) {
  const {t} = useTranslation();
  return (
    <>
      <Text color="textSecondary">
        {t(preview.reachedCount > 0 ? 'shop.remind.message' : 'shop.remind.nobody')}
      </Text>
      <Card variant="muted" hasRows>
        <DividedRows>
          {countNames
            .filter(name => preview[name] > 0)
            .map(name => (
              <DetailRow
                key={name}
                label={t(`shop.remind.${name}`)}
                value={formatCount(preview[name])}
              />
            ))}
        </DividedRows>
      </Card>
      {exceedsSmsLimit(preview) && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title={t('shop.remind.smsLimit.title', {total: formatCount(preview.remainingSmsCount)})}
          message={t('shop.remind.smsLimit.message')}
        />
      )}
    </>
  );
}
