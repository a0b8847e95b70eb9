import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Schemas} from '../../api/types';
import {formatNaira, parseNaira} from '../../utils/money';

export interface SprayAmount {
  /** Undefined until the amount can be paid. */
  kobo?: number;
  error?: string;
  /** Undefined while a preset is selected. */
  customInput?: string;
  rangeLabel: string;
  selectPreset: (presetKobo: number) => void;
  setCustomInput: (input: string) => void;
}

/** Holds the choice between a preset, at first the middle one, and a custom amount. */
export function useSprayAmount({presetsKobo, minKobo, maxKobo}: Schemas['SprayPage']): SprayAmount {
  const {t} = useTranslation();
  const [choice, setChoice] = useState<number | string>();
  const selection = choice ?? presetsKobo[Math.floor(presetsKobo.length / 2)] ?? '';
  const limits = {min: formatNaira(minKobo), max: formatNaira(maxKobo)};

  function parseInput(input: string): Pick<SprayAmount, 'kobo' | 'error'> {
    const {kobo, error} = parseNaira(input);
    if (error) {
      return input.trim() ? {error: t(`common.amountErrors.${error}`)} : {};
    }
    return kobo < minKobo || kobo > maxKobo ? {error: t('spray.page.outOfRange', limits)} : {kobo};
  }

  return {
    ...(typeof selection === 'number'
      ? {kobo: selection}
      : {customInput: selection, ...parseInput(selection)}),
    rangeLabel: t('spray.page.range', limits),
    selectPreset: setChoice,
    setCustomInput: setChoice,
  };
}
