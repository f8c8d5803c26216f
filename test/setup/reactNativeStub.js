// The part of react-native that sqlite-storage and the fakes import, for the node project.
module.exports = { NativeModules: {}, Platform: { OS: 'android' } };
