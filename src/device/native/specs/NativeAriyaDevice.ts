import {TurboModuleRegistry, type TurboModule} from 'react-native';

export type InterfaceAddress = {
  interfaceName: string;
  host: string;
};

/** The app's own native module: AriyaDeviceModule.kt and AriyaDevice.mm. */
export interface Spec extends TurboModule {
  /** Returns the IPv4 addresses of the network interfaces that are up. */
  listInterfaceAddresses(): Promise<InterfaceAddress[]>;
  /** Overrides the user's brightness while the app is in the foreground. */
  setFullBrightness(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AriyaDevice');
