<!-- Written by scripts/drawAppIcon.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:pathData="M54,79 C47,70.5 38,61 38,48 A16,16 0 0 1 70,48 C70,61 61,70.5 54,79 Z M47.5,58 H60.5 V46.5 A6.5,6.5 0 0 0 47.5,46.5 Z" android:fillColor="#FFFFFF" android:fillType="evenOdd" />
    <path android:pathData="M74.5,38.5 A22.6,22.6 0 0 1 74.5,57.5 M33.5,38.5 A22.6,22.6 0 0 0 33.5,57.5" android:strokeColor="#FFFFFF" android:strokeWidth="3" android:strokeLineCap="round" />
</vector>
