package receipt

import (
	"crypto/sha256"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestPinnedRootIsAppleRootCAG3(t *testing.T) {
	root, err := LoadAppleRoot()
	require.NoError(t, err)

	assert.Equal(t, "63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179", fmt.Sprintf("%X", sha256.Sum256(root.Raw)))
}

// The chain is Apple's own, from the tests of apple/app-store-server-library-node.
func TestApplesSigningChainVerifiesWithinItsValidity(t *testing.T) {
	root, err := LoadAppleRoot()
	require.NoError(t, err)
	text, err := os.ReadFile("testdata/apple-signing-chain.pem")
	require.NoError(t, err)
	leafBlock, rest := pem.Decode(text)
	intermediateBlock, _ := pem.Decode(rest)
	leaf, err := x509.ParseCertificate(leafBlock.Bytes)
	require.NoError(t, err)
	intermediate, err := x509.ParseCertificate(intermediateBlock.Bytes)
	require.NoError(t, err)

	assert.NoError(t, verifyChain(leaf, intermediate, root, leaf.NotBefore.Add(-time.Minute)))
	assert.NoError(t, verifyChain(leaf, intermediate, root, leaf.NotAfter.Add(time.Minute)))
	assert.Error(t, verifyChain(leaf, intermediate, root, leaf.NotBefore.Add(-61*time.Second)))
	assert.Error(t, verifyChain(leaf, intermediate, root, leaf.NotAfter.Add(61*time.Second)))
}
