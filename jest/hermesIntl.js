const {Collator, DateTimeFormat, NumberFormat, getCanonicalLocales} = Intl;

class HermesDateTimeFormat extends DateTimeFormat {
  constructor(locales, options) {
    if (/^[+-]/.test(options?.timeZone)) {
      throw new RangeError(`timeZone is "${options.timeZone}", but Hermes accepts only zone names`);
    }
    super(locales, options);
    this.formatRange = undefined;
    this.formatRangeToParts = undefined;
  }
}

class HermesNumberFormat extends NumberFormat {
  constructor(locales, options) {
    super(locales, {...options, notation: undefined, signDisplay: undefined});
    this.formatRange = undefined;
    this.formatToParts = undefined;
  }
}

// What Hermes has on both Android and iOS, according to its doc/IntlAPIs.md.
global.Intl = {
  Collator,
  DateTimeFormat: HermesDateTimeFormat,
  NumberFormat: HermesNumberFormat,
  getCanonicalLocales,
};
