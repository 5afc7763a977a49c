<?xml version="1.0" encoding="utf-8"?>
<!-- Written from assets/images/mark.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
    <group
      android:scaleX="0.75"
      android:scaleY="0.75"
      android:translateX="30"
      android:translateY="30">
        <path
          android:pathData="M18 6h28a12 12 0 0 1 12 12v22a12 12 0 0 1-12 12H30l-11.5 8.6A1.5 1.5 0 0 1 16 59.4v-7.6A12 12 0 0 1 6 40V18A12 12 0 0 1 18 6z"
          android:fillColor="#e5524b" />
        <path
          android:pathData="M17 20h11M37 24l10-8M17 34l5.5 8 5.5-8M37 34l10 8"
          android:strokeColor="#fff"
          android:strokeWidth="4.5"
          android:strokeLineCap="round"
          android:strokeLineJoin="round" />
    </group>
</vector>
