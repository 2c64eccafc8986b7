import { parseChallenges } from "./authenticationChallenge";
import { createDigestAuthorization, parseDigestChallenge } from "./digestAuthorization";

// RFC 7616, section 3.9.1.
const CHALLENGE =
  'Digest realm="http-auth@example.org", qop="auth, auth-int", nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v", opaque="FQhe/qaU925kfnzjCev0ciny7QMkPqMAFRtzCUYo5tdS"';
const LOGIN = { username: "Mufasa", password: "Circle of Life" };
const REQUEST = {
  uri: "/dir/index.html",
  nonceCount: 1,
  clientNonce: "f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ",
};

function answerChallenge(headerValue: string, login = LOGIN) {
  return createDigestAuthorization(parseDigestChallenge(parseChallenges(headerValue)[0]), login, REQUEST);
}

test.each([
  ["MD5", "8ca523f5e9506fed4657c9700eebdbec"],
  ["SHA-256", "753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1"],
  ["SHA256", "753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1"],
])("computes the %s response of RFC 7616", (algorithm, response) => {
  expect(answerChallenge(`${CHALLENGE}, algorithm=${algorithm}`)).toContain(`response="${response}"`);
});

test("echoes the opaque value", () => {
  expect(answerChallenge(CHALLENGE)).toContain('opaque="FQhe/qaU925kfnzjCev0ciny7QMkPqMAFRtzCUYo5tdS"');
});

test("omits the nonce count for a challenge without qop", () => {
  expect(answerChallenge('Digest realm="r", nonce="n"')).not.toMatch(/qop|nc=|cnonce/);
});

test.each([
  ['a"b\\c', 'username="a\\"b\\\\c"'],
  ["Jäsøn Doe", "username*=UTF-8''J%C3%A4s%C3%B8n%20Doe"],
  ["a\r\nX: 1", "username*=UTF-8''a%0D%0AX%3A%201"],
])("keeps the username %j inside its parameter", (username, expected) => {
  expect(answerChallenge(CHALLENGE, { ...LOGIN, username })).toContain(expected);
});

test("parses several challenges whose quoted values hold commas and scheme names", () => {
  expect(parseChallenges('Basic realm="a, Digest \\"b\\"", DIGEST Nonce=x==,stale=TRUE')).toEqual([
    { scheme: "basic", parameters: { realm: 'a, Digest "b"' } },
    { scheme: "digest", parameters: { nonce: "x==", stale: "TRUE" } },
  ]);
});
