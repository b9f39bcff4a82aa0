import CRC32 from 'crc-32';

/** Recognizes an address that returns with a new userId, without storing the address. */
export function getAddressChecksum(address: string): number {
  return CRC32.str(address);
}
