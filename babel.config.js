/**
 * Expo's tree shaking loses the script of `new Worker(new URL('./script', base))`, which is how expo-sqlite
 * starts in a browser. It keeps one that is named in Metro's own way.
 */
function keepWorkerScripts({ template }) {
  return {
    visitor: {
      NewExpression(path) {
        const [url] = path.get('arguments');
        if (path.node.callee.name !== 'Worker' || url?.node.callee?.name !== 'URL') return;
        url.replaceWith(template.expression.ast`require.unstable_resolveWorker(${url.node.arguments[0]})`);
      },
    },
  };
}

module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    presets: ['babel-preset-expo'],
    // Paper's plugin bundles only the components that are imported.
    env: { production: { plugins: ['react-native-paper/babel', keepWorkerScripts] } },
  };
};
