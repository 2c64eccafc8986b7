// The grid measures native views, which Jest does not have. The browser tests drag its items.
const { createElement, Fragment } = require("react");

function Grid({ data, keyExtractor, renderItem }) {
  return data.map((item, index) =>
    createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index })),
  );
}

module.exports = { __esModule: true, default: { Grid, Handle: Fragment } };
