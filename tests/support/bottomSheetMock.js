const libraryMock = require("@gorhom/bottom-sheet/mock");

// Finishes closing at once, so that a sheet's content exists only while the sheet is open.
class BottomSheet extends libraryMock.default {
  close() {
    this.props.onClose();
  }
}

module.exports = { ...libraryMock, __esModule: true, default: BottomSheet };
