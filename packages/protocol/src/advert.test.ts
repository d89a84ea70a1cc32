import fc from "fast-check";
import { expect, test } from "vitest";
import { decodeAdvert, encodeAdvert, isLoopbackAddress, isPrivateAddress } from "./index";

fc.configureGlobal({ seed: 20270106, numRuns: 1000 });

test("only the three private ranges, in plain dotted decimal, are private", () => {
  const inside = ["10.0.0.1", "10.255.255.255", "172.16.0.1", "172.31.9.9", "192.168.1.20"];
  const outside = [
    "172.15.0.1",
    "172.32.0.1",
    "192.169.0.1",
    "100.64.0.1",
    "169.254.1.1",
    "127.0.0.1",
    "11.0.0.1",
  ];
  const disguised = [
    "010.0.0.1",
    "10.1",
    "10.0.0.256",
    "10.0.0.1.example.com",
    "10.0.0.1\n",
    "::ffff:10.0.0.1",
    "0xa.0.0.1",
    "",
  ];
  expect([...inside, ...outside, ...disguised].filter(isPrivateAddress)).toEqual(inside);
  expect(["127.0.0.1", "127.1", "localhost", "10.0.0.1"].filter(isLoopbackAddress)).toEqual(["127.0.0.1"]);
});

const advert = {
  id: "a".repeat(32),
  name: "Study PC",
  os: "mac",
  protocol: 1,
  addresses: ["192.168.1.20", "10.0.0.2"],
};

test("an advert comes back from its TXT record, whose values always fit", () => {
  expect(decodeAdvert(encodeAdvert(advert))).toEqual(advert);
  const crowded = encodeAdvert({
    ...advert,
    name: "😀".repeat(200),
    addresses: Array(40).fill("192.168.100.100"),
  });
  for (const pair of Object.entries(crowded))
    expect(Buffer.byteLength(pair.join("="))).toBeLessThanOrEqual(255);
});

test("any TXT record gives nothing, or an advert with private addresses alone", () => {
  const addresses = fc.array(
    fc.oneof(fc.ipV4(), fc.ipV4Extended(), fc.ipV6(), fc.string(), fc.constant("10.0.0.7")),
  );
  const plausible = addresses.map((list) => ({ ...encodeAdvert(advert), ip: list.join(",") }));
  fc.assert(
    fc.property(fc.oneof(fc.anything(), plausible), (txt) =>
      (decodeAdvert(txt)?.addresses ?? []).every((address) => /^(10|172|192)(\.\d{1,3}){3}$/.test(address)),
    ),
  );
});
