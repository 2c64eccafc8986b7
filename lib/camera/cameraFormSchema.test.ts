import { CAMERA_BRANDS } from "./cameraBrands";
import { cameraFormSchema } from "./cameraFormSchema";
import { type CameraFormValues, createCameraFormValues, moveLoginToFields } from "./cameraFormValues";

function parseForm(values: Partial<CameraFormValues>) {
  return cameraFormSchema.safeParse({ ...createCameraFormValues(), name: "Porch", ...values });
}

function parseBrand(brandName: string, values: Partial<CameraFormValues>) {
  return parseForm({
    entryMethod: "brand",
    brandName,
    brandMode: "snapshot",
    address: "cam.test",
    ...values,
  });
}

test.each([
  ["  http://cam.test/a.jpg \n", "http://cam.test/a.jpg"],
  ["cam.test:8080/video?x=1", "http://cam.test:8080/video?x=1"],
  ["localhost:8080", "http://localhost:8080/"],
  ["HTTPS://Cam.Test", "https://cam.test/"],
  ["http:/cam.test/a.jpg", "http://cam.test/a.jpg"],
  ["http:// 127.0.0.1 : 81/front door.jpg", "http://127.0.0.1:81/front%20door.jpg"],
  ['"http://cam.test/a.jpg#top"', "http://cam.test/a.jpg"],
  ["\u200bhttp://[::1]:81/?action=stream", "http://[::1]:81/?action=stream"],
  ["\u2066cam.test/a.jpg\u2069", "http://cam.test/a.jpg"],
  ["http://http://cam.test/a.jpg", "http://cam.test/a.jpg"],
  ["cam.test/a.jpg?x=1&amp;y=2", "http://cam.test/a.jpg?x=1&y=2"],
  ["cam.test/a.jpg?p=1&bypass=1", "http://cam.test/a.jpg?p=1&bypass=1"],
  ["[::1]:81/a.jpg?to=a@b.test", "http://[::1]:81/a.jpg?to=a@b.test"],
  ["cam.test:81/image@2x.jpg?to=a@b.test", "http://cam.test:81/image@2x.jpg?to=a@b.test"],
])("cleans the pasted URL %j", (url, streamUrl) => {
  expect(parseForm({ url }).data).toMatchObject({ streamUrl, username: null, password: null });
});

test.each([
  ["C7: escaped", "http://viewer:p%23ss%40w%25rd@cam.test/snap.jpg", "viewer", "p#ss@w%rd"],
  ["unescaped", "http://viewer:p#ss@w%rd@cam.test/snap.jpg", "viewer", "p#ss@w%rd"],
  ["slashed", "viewer:12/34?x@cam.test/snap.jpg", "viewer", "12/34?x"],
  ["query-like", "viewer:a?b=c@cam.test/snap.jpg", "viewer", "a?b=c"],
  ["host-like", "viewer:p@ss.word@cam.test/snap.jpg", "viewer", "p@ss.word"],
  ["email", "http://me@mail.test:a:b@cam.test/snap.jpg", "me@mail.test", "a:b"],
  ["labeled", "Snapshot URL: http://viewer:secret@cam.test/snap.jpg", "viewer", "secret"],
  ["dotted", "first.last:12/34@cam.test/snap.jpg", "first.last", "12/34"],
])("%s user info moves to the login", (_, url, username, password) => {
  expect(parseForm({ url }).data).toMatchObject({
    streamUrl: "http://cam.test/snap.jpg",
    username,
    password,
  });
});

test.each([
  ["cmd=snap&usr=viewer&pwd=a%23b%26c", "usr", "pwd"],
  ["user=viewer&password=a#b&c&cmd=snap", "user", "password"],
  ["cmd%3Dsnap%26usr%3Dviewer%26pwd%3Da%2523b%2526c", "usr", "pwd"],
  ["u=viewer&p=a%23b%26c&cmd=snap", "u", "p"],
  ["cmd=snap&usr=viewer&p=a%23b%26c", "usr", "p"],
  ["cmd=snap&amp;user=viewer&amp;pwd=a%23b%26c", "user", "pwd"],
  ["cmd=snap& user=viewer& pwd=a%23b%26c", "user", "pwd"],
  ["cmd=snap&user=viewer&pwd=a%23b%26c&", "user", "pwd"],
  ["cmd=snap&userid=viewer&psw=a%23b%26c", "userid", "psw"],
  ["cmd=snap&uid=viewer&userPwd=a%23b%26c", "uid", "userPwd"],
  ["cmd=snap&http-user=viewer&http-password=a%23b%26c", "http-user", "http-password"],
])("C8: the login in the query %s moves to the login", (query, username, password) => {
  expect(parseForm({ url: `http://cam.test/cgi?${query}` }).data).toMatchObject({
    streamUrl: "http://cam.test/cgi?cmd=snap",
    username: "viewer",
    password: "a#b&c",
    loginParameterNames: { username, password },
  });
});

test.each(["auth", "token", "access_token", "apiKey", "_sid"])(
  "the value of %s moves to the password",
  (name) => {
    const token = "a".repeat(300);
    expect(parseForm({ url: `http://cam.test/cgi?${name}=${token}&cmd=snap` }).data).toMatchObject({
      streamUrl: "http://cam.test/cgi?cmd=snap",
      password: token,
      loginParameterNames: { password: name },
    });
  },
);

test.each([
  "/user=viewer&password=secret&channel=1",
  "/user=viewer_password=secret_channel=1",
  "/snap.jpg;user=viewer;pwd=secret",
  "/snap.jpg?user=viewer;pwd=secret",
  "/snap.jpg?usr%3Dviewer%26pwd%3Dsecret&x=1",
  "/snap.jpg?user=viewer&pwd=secret&password=secret",
  "/snap.jpg?user=viewer&pwd=secret&token=secret",
])("rejects the URL path %s, whose password would be stored", (path) => {
  expect(parseForm({ url: `http://cam.test${path}` }).error.issues).toMatchObject([
    { path: ["url"], message: expect.stringContaining("can’t be stored safely") },
  ]);
});

test.each([
  ["http://other.test/cgi?cmd=snap", { username: "usr", password: "pwd" }],
  ["http://cam.test/stream", { username: "usr", password: "pwd" }],
  ["http://other.test/stream", null],
])("after a query login, the URL %s has the parameter names %j", (url, loginParameterNames) => {
  const values = moveLoginToFields({ ...createCameraFormValues(), url: "cam.test/cgi?usr=a&pwd=b" });
  expect(parseForm({ ...values, name: "Porch", url }).data).toMatchObject({ loginParameterNames });
});

test.each([
  [{ url: "" }, "url", "Enter the camera’s address"],
  [{ url: "rtsp://viewer:secret@cam.test:554/live" }, "url", "RTSP streams aren’t supported"],
  [{ url: "ftp://cam.test/a.jpg" }, "url", "must start with http"],
  [{ url: "cam.test:70000/a.jpg" }, "url", "port must be"],
  [{ url: "127.0.1/a.jpg" }, "url", "IP address or host name"],
  [{ url: "127.0.0.300" }, "url", "IP address or host name"],
  [{ url: "front door" }, "url", "IP address or host name"],
  [{ url: "a".repeat(1e6) }, "url", "too long"],
  [{ url: "cam.test", name: "  " }, "name", "Enter a name"],
  [{ url: "cam.test", refreshSec: 31 }, "refreshSec", "1 to 30"],
  [{ url: "cam.test", password: "a".repeat(513) }, "password", "at most 512"],
  [{ entryMethod: "brand" }, "brandName", "Choose"],
  [{ entryMethod: "brand", brandName: "Dahua", address: "cam.test", channel: "0" }, "channel", "1 to 999"],
] as const)("rejects invalid input %#", (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test.each([
  ["Hikvision", { channel: "3" }, "http://cam.test/ISAPI/Streaming/channels/301/picture"],
  ["Reolink", {}, "http://cam.test/cgi-bin/api.cgi?cmd=Snap&channel=0&rs=porchlight"],
  ["Foscam HD", {}, "http://cam.test:88/cgi-bin/CGIProxy.fcgi?cmd=snapPicture2"],
  ["Foscam HD", { address: "a:b@cam.test:80" }, "http://cam.test/cgi-bin/CGIProxy.fcgi?cmd=snapPicture2"],
  ["Axis", { address: " cam.test:8081 " }, "http://cam.test:8081/axis-cgi/jpg/image.cgi"],
  ["Axis", { address: "https://cam.test/index.html#live" }, "https://cam.test/axis-cgi/jpg/image.cgi"],
  ["Blue Iris", { brandMode: "mjpeg", channel: "a/b?$&" }, "http://cam.test/mjpg/a%2Fb%3F%24%26/video.mjpeg"],
] as const)("builds the %s URL from %j", (brandName, values, streamUrl) => {
  expect(parseBrand(brandName, values).data.streamUrl).toBe(streamUrl);
});

test.each(CAMERA_BRANDS)("$name has a path for its default mode", ({ name, defaultMode }) => {
  expect(parseBrand(name, { brandMode: defaultMode }).success).toBe(true);
});
