<resources>
    <color name="page">#000000</color>
    <color name="accent">#4DB2F5</color>
    <bool name="light_page">false</bool>
</resources>
