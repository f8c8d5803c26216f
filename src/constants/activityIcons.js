// All from Emoji 4.0 or earlier, which Android 7 draws.
const ICON_ROWS = [
  '🎒 🍼 🎈 🏡 🐶 🌿 🎓 🏃 💪 🚴 🏊 ⚽ 🎵 🎨',
  '📖 💻 📞 🚗 🛒 💊 🙏 ✏️ 👶 👵 ❤️ 🎁 🎂 🐱',
  '😴 🍜 🍱 🍚 🍳 🥗 🍎 🏠 👕 🔧 🚿 🏥 🏫 ⛪',
  '💬 🤝 📧 📝 📊 💼 📦 💰 🏦 🏭 💡 📅 🌾 🎯',
  '🛵 🚌 🚆 ✈️ 🚶 🌇 🏸 🏓 🎸 🎤 📷 💆 💇 💄',
  '☕ 🍵 🍻 🎬 📺 📱 🎮 🎧 🎣 🛍️ 🏖️ 🎉 🌙 ⭐',
];

export const ACTIVITY_ICONS = ICON_ROWS.flatMap(row => row.split(' '));
