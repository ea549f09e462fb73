<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FF492F" android:pathData="M29,48h5v12h-5z" />
    <path android:fillColor="#FF492F" android:pathData="M37,40h5v28h-5z" />
    <path android:fillColor="#FF492F" android:pathData="M45,44h5v20h-5z" />
    <path android:fillColor="#FF492F" android:pathData="M53,35h5v38h-5z" />
    <path android:fillColor="#141414" android:pathData="M61,28h2v52h-2z" />
    <path android:fillColor="#8A8A8A" android:pathData="M66,41h5v26h-5z" />
    <path android:fillColor="#8A8A8A" android:pathData="M74,47h5v14h-5z" />
</vector>
