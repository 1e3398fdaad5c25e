module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  overrides: [{ test: (file) => /pdfkit/i.test(file), plugins: [require('./babel.pdf')] }],
  // Tests choose their server when they run, so only real bundles have the settings written in.
  plugins: api.env('test')
    ? []
    : [['transform-inline-environment-variables', { include: ['SERVER_URL', 'MAPBOX_TOKEN'] }]],
});
