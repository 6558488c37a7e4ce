<resources>
    <color name="brand">#0E64D3</color>
</resources>
