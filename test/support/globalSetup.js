const { buildDecoderPage } = require('../../scripts/buildDecoderPage');

module.exports = async () => {
  buildDecoderPage();
};
