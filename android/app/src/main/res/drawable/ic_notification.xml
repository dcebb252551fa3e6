<?xml version="1.0" encoding="utf-8"?>
<!-- The status bar draws only an icon's outline. JavaScript finds this one by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-18" android:translateY="-23">
        <path android:fillColor="#FFFFFF" android:pathData="M26,50 a22,22 0 0 1 44,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M42,55 h12 l18,23 H24 z M46.5,58 h3 v5 h-3 z M46.5,68 h3 v7 h-3 z" />
    </group>
</vector>
