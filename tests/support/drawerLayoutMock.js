const { Fragment, createElement } = require("react");

// The real drawer exposes its content through animated props, which Jest's renderer never updates.
function Drawer({ open, renderDrawerContent, children }) {
  return createElement(Fragment, null, children, open && renderDrawerContent());
}

module.exports = { Drawer };
