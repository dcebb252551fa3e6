@font-face {
  font-family: PlusJakartaSans-Regular;
  src: url(/assets/src/assets/fonts/PlusJakartaSans-Regular.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url(/assets/src/assets/fonts/PlusJakartaSans-Medium.ttf);
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url(/assets/src/assets/fonts/PlusJakartaSans-SemiBold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url(/assets/src/assets/fonts/PlusJakartaSans-Bold.ttf);
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url(/assets/src/assets/fonts/PlusJakartaSans-ExtraBold.ttf);
}
@font-face {
  font-family: Ionicons;
  src: url(/assets/node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf);
}

html,
body,
#screen {
  height: 100%;
  margin: 0;
}

#screen {
  display: flex;
  overflow: hidden;
}

.closed-note {
  display: grid;
  place-items: center;
  height: 100%;
  margin: 0;
  background: #0b1320;
  color: #94a3b8;
  font: 15px PlusJakartaSans-Medium;
}

.camera-view {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.camera-view[data-torch='true'] {
  filter: brightness(1.35);
}

.map-view {
  position: absolute;
  width: 100%;
  height: 100%;
  background: #e8ecdf;
  user-select: none;
}

.date-input {
  box-sizing: border-box;
  height: 53px;
  padding: 0 16px;
  border: 1px solid #94a3b8;
  border-radius: 12px;
  font: 15px PlusJakartaSans-Medium;
  color-scheme: light dark;
}
