import { isSignatureOutdated } from "@/domain/closeCheck";

test.each([
  ["signed", false],
  ["edited", true],
])(
  'a signature of hash "signed" is outdated at hash %j: %s',
  (contentHash, expected) => {
    const signature = { contentHash: "signed" };

    expect(isSignatureOutdated(signature, contentHash)).toBe(expected);
  },
);
