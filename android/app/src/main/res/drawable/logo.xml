<?xml version="1.0" encoding="utf-8"?>
<!-- The sun and the road, inside an adaptive icon's safe circle. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:fillColor="#FBBF24" android:pathData="M26,50 a22,22 0 0 1 44,0 z" />
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M42,55 h12 l18,23 H24 z M46.5,58 h3 v5 h-3 z M46.5,68 h3 v7 h-3 z" />
    </group>
</vector>
