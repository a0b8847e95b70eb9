import vectors from '../../../server/testdata/part-payments.json';
import {computeMinFirstPayment} from './partPayment';

test.each(vectors)(
  '$percent% of $totalKobo kobo needs $minKobo first, as on the server',
  vector => {
    expect(computeMinFirstPayment(vector.totalKobo, vector.percent)).toBe(vector.minKobo);
  },
);
