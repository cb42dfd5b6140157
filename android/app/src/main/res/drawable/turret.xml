<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillAlpha="0.5"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M53 79H58V74H62V69H66V58H72V63H76V58H82V63H86V58H92V63H96V58H108V108H44L49 79Z" />
    <path
        android:fillAlpha="1"
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M52 26L65 42H39Z M42 44H62V62H42Z M50 58V50A2 2 0 0 1 54 50V58Z M40 64H64V67H40Z M44 69H60V72H44Z M48 74H56V77H48Z" />
</vector>
