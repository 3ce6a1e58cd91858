/**
 * Resolves Firestore to its browser build, which speaks WebChannel as phones do. Its Node build speaks gRPC, and the
 * emulator corrupts a gRPC listen stream that has several targets: https://github.com/firebase/firebase-tools/issues/8654
 */
module.exports = function resolveModule(request, options) {
  const conditions = request === '@firebase/firestore' ? ['browser', 'require'] : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
