const OCTET = "(25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)";
/** Dotted decimal only: resolvers read `010.0.0.1` as octal, and a name can lead anywhere. */
const IPV4 = new RegExp(`^${OCTET}\\.${OCTET}\\.${OCTET}\\.${OCTET}$`);

/** 10/8, 172.16/12 or 192.168/16. */
export function isPrivateAddress(host: string): boolean {
  const match = IPV4.exec(host);
  if (!match) return false;
  const [first, second] = [Number(match[1]), Number(match[2])];
  return first === 10 || (first === 172 && second >= 16 && second <= 31) || (first === 192 && second === 168);
}

export function isLoopbackAddress(host: string): boolean {
  return IPV4.exec(host)?.[1] === "127";
}
