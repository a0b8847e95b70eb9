import {buildWallet} from '../../../jest/walletFixtures';
import {validateWithdrawal} from './withdrawalAmount';

const largeWallet = buildWallet({availableKobo: 25_000_000_00});

test('accepts the largest transfer', () => {
  expect(validateWithdrawal('₦10,000,000', largeWallet)).toEqual({kobo: 10_000_000_00});
});

test('names the limit when the amount is above it', () => {
  expect(validateWithdrawal('₦10,000,001', largeWallet).error).toContain('₦10,000,000');
});
