<?xml version="1.0" encoding="utf-8"?>
<!--
    The servers are the user's own, so none can be listed. The app itself allows http only to private
    addresses. Add no domain-config: with one, the system's check that TrustCheck.kt calls always throws.
-->
<network-security-config>
    <base-config cleartextTrafficPermitted="true">
        <trust-anchors>
            <certificates src="system" />
            <certificates src="user" />
        </trust-anchors>
    </base-config>
</network-security-config>
