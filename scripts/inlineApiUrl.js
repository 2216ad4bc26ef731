/** Babel plugin: inlines process.env.FERNWELL_API_URL, which a release bundle requires. */
module.exports = function inlineApiUrl(babel) {
  const isRelease = babel.env('production');

  return {
    visitor: {
      MemberExpression(path) {
        if (
          !isRelease ||
          !path.matchesPattern('process.env.FERNWELL_API_URL')
        ) {
          return;
        }
        const apiUrl = process.env.FERNWELL_API_URL;
        if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
          throw new Error(
            `A release bundle needs an https:// address in FERNWELL_API_URL, got: ${apiUrl}`,
          );
        }
        path.replaceWith(babel.types.stringLiteral(apiUrl.replace(/\/$/, '')));
      },
    },
  };
};
