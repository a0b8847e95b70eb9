import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {Button, type ButtonProps} from '../../components/buttons/Button';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {FundCard} from './FundCard';
import {FundHero} from './FundHero';
import {ItemRow} from './ItemRow';

interface RegistryListProps extends Pick<Schemas['Registry'], 'funds' | 'items'> {
  fundButton: Omit<ButtonProps, 'onPress'>;
  onPressFund: (fund: Schemas['Fund']) => void;
  renderItemAction: (item: Schemas['RegistryItem']) => ReactNode;
}

/** The funds and items as both hosts and guests see them. Only the actions differ. */
export function RegistryList({
  funds,
  items,
  fundButton,
  onPressFund,
  renderItemAction,
}: RegistryListProps) {
  const {t} = useTranslation();
  const [firstFund, ...otherFunds] = funds;
  const buildButtonProps = (fund: Schemas['Fund']) => ({
    ...fundButton,
    accessibilityLabel: t('registry.actionLabel', {action: fundButton.label, name: fund.title}),
    onPress: () => onPressFund(fund),
  });

  return (
    <>
      {firstFund && (
        <FundHero fund={firstFund}>
          <Button {...buildButtonProps(firstFund)} />
        </FundHero>
      )}
      {otherFunds.map(fund => (
        <FundCard
          key={fund.id}
          fund={fund}
          action={
            <Button {...buildButtonProps(fund)} icon={undefined} variant="tonal" size="small" />
          }
        />
      ))}
      {items.length > 0 && <SectionHeader title={t('registry.itemsHeading')} />}
      {items.map((item, index) => (
        <ItemRow key={item.id} item={item} itemIndex={index} action={renderItemAction(item)} />
      ))}
    </>
  );
}
